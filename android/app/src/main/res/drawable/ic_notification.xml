<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="M6 14q4.5-5 9 0t9 0t9 0t9 0M6 24q4.5-5 9 0t9 0t9 0t9 0M6 34q4.5-5 9 0t9 0t9 0t9 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
