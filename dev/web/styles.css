@import '../../web/styles.css';
