<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M30.1 14.7a3 3 0 0 1 3.8 0l14 11.5a3 3 0 0 1 1.1 2.3V46a3 3 0 0 1-3 3h-9V35H27v14h-9a3 3 0 0 1-3-3V28.5a3 3 0 0 1 1.1-2.3zM24.5 29h15a1.5 1.5 0 0 1 1.5 1.5v1a1.5 1.5 0 0 1-1.5 1.5h-15a1.5 1.5 0 0 1-1.5-1.5v-1a1.5 1.5 0 0 1 1.5-1.5z" />
</vector>
