<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.6" android:scaleY="0.6">
        <path android:fillColor="#000000" android:pathData="M23.4,74.3m-5.4,0a5.4,5.4 0 1,0 10.8,0a5.4,5.4 0 1,0 -10.8,0zM39.4,69.1m-7.1,0a7.1,7.1 0 1,0 14.2,0a7.1,7.1 0 1,0 -14.2,0zM55.3,55.7m-9.4,0a9.4,9.4 0 1,0 18.8,0a9.4,9.4 0 1,0 -18.8,0zM67.6,32.7m-12.4,0a12.4,12.4 0 1,0 24.8,0a12.4,12.4 0 1,0 -24.8,0z" />
    </group>
</vector>
