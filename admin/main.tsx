import '../web/styles.css';
