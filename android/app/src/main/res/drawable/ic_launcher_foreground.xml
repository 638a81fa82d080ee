<!-- A sun on a phone's screen, inside the 66 dp circle that every launcher mask keeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M44,30h20a6,6 0 0 1 6,6v36a6,6 0 0 1 -6,6h-20a6,6 0 0 1 -6,-6v-36a6,6 0 0 1 6,-6z"
        android:strokeColor="@color/light_blue"
        android:strokeWidth="3.2" />
    <path
        android:fillColor="@color/light_blue"
        android:pathData="M49,52a5,5 0 1 0 10,0a5,5 0 1 0 -10,0z" />
    <path
        android:pathData="M54,41.5v2M54,60.5v2M43.5,52h2M62.5,52h2M46.6,44.6l1.4,1.4M60,58l1.4,1.4M61.4,44.6l-1.4,1.4M48,58l-1.4,1.4M50,72h8"
        android:strokeColor="@color/light_blue"
        android:strokeLineCap="round"
        android:strokeWidth="2.4" />
</vector>
