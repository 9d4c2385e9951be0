<!-- Drawn by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.46" android:scaleY="0.46">
        <path android:pathData="M3,50 a47,47 0 1,0 94,0 a47,47 0 1,0 -94,0 Z"
            android:strokeColor="#FFFFFF" android:strokeWidth="6"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M17,52 H34.3 L42.6,27.8 L56.5,74 L64.8,52 H83"
            android:strokeColor="#FF6B8E" android:strokeWidth="6"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
