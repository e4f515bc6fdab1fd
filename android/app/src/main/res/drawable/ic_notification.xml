<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon. The system uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="1.55"
        android:scaleY="1.55"
        android:translateY="3">
        <path
            android:pathData="M34.2 75.8A28 28 0 1 1 73.8 75.8"
            android:strokeColor="#8CFFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:pathData="M34.2 75.8A28 28 0 0 1 68 31.8"
            android:strokeColor="#FFFFFF"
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
