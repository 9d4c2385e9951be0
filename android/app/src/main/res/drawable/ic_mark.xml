<!-- Drawn by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.46" android:scaleY="0.46">
        <path android:pathData="M4,50 a46,46 0 1,0 92,0 a46,46 0 1,0 -92,0 Z"
            android:strokeColor="#FFFFFF" android:strokeWidth="7"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M19,52 H32 L41,29 L55,72 L64,45 L69,52 H81"
            android:strokeColor="#FF6B8E" android:strokeWidth="7"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
