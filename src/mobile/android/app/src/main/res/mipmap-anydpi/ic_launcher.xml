<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <path android:pathData="M2,48a46,46 0 1 0 92,0a46,46 0 1 0 -92,0" android:fillColor="#0B6B4B" />
    <group android:pivotX="48" android:pivotY="48" android:scaleX="1" android:scaleY="1">
        <path android:pathData="M21.75 42v12M32.25 42v12M42.75 21.75v52.5M53.25 21.75v52.5M63.75 42v12M74.25 42v12"
            android:strokeColor="#FFFFFF" android:strokeWidth="8.5" android:strokeLineCap="round" />
    </group>
</vector>
