<!-- The system tints a tile's icon, and expects it white. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M7,1.5h10a3,3 0 0 1 3,3v15a3,3 0 0 1 -3,3h-10a3,3 0 0 1 -3,-3v-15a3,3 0 0 1 3,-3z"
        android:strokeColor="@android:color/white"
        android:strokeWidth="1.8" />
    <path
        android:fillColor="@android:color/white"
        android:pathData="M9.6,12a2.4,2.4 0 1 0 4.8,0a2.4,2.4 0 1 0 -4.8,0z" />
    <path
        android:pathData="M12,7v0.8M12,16.2v0.8M7,12h0.8M16.2,12h0.8M8.45,8.45l0.55,0.55M15,15l0.55,0.55M15.55,8.45l-0.55,0.55M9,15l-0.55,0.55"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeWidth="1.4" />
</vector>
