<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="1.4" android:scaleY="1.4">
        <path android:pathData="M21.75 42v12M32.25 42v12M42.75 21.75v52.5M53.25 21.75v52.5M63.75 42v12M74.25 42v12"
            android:strokeColor="#FFFFFF" android:strokeWidth="8.5" android:strokeLineCap="round" />
    </group>
</vector>
