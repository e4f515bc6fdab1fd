<?xml version="1.0" encoding="utf-8"?>
<!-- The mark is scaled down because launchers show only the central 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.75"
        android:scaleY="0.75">
        <path
            android:pathData="M34.2 75.8A28 28 0 1 1 73.8 75.8"
            android:strokeColor="#4A6CFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:pathData="M34.2 75.8A28 28 0 0 1 68 31.8"
            android:strokeColor="#86DF20"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M57.5 40L43 60H52.5L50.5 74L65 54H55.5Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
