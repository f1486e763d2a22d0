<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="26" android:translateY="26">
        <path
            android:pathData="M6 14q4.5-5 9 0t9 0t9 0t9 0M6 24q4.5-5 9 0t9 0t9 0t9 0M6 34q4.5-5 9 0t9 0t9 0t9 0"
            android:strokeColor="#34D399"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
