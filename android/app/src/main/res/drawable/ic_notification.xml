<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:pathData="M21,12V52M43,12V52M13,21H51M13,43H51M21,43L43,21"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
