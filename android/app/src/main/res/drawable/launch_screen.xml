<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/gold" />
    <!-- The size of the icon on Android 12's own splash screen, so the mark does not jump. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
