<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="58" android:viewportHeight="58">
    <group android:translateX="29" android:translateY="29">
        <path android:fillColor="#FFFFFF" android:pathData="M -17 5 A 17 17 0 0 1 17 5 Z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="3.5" android:strokeLineCap="round" android:pathData="M -25 5 H 25 M -15 12 H 15 M -6 19 H 6" />
    </group>
</vector>
