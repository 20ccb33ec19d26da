<?xml version="1.0" encoding="utf-8"?>
<!-- assets/brand/glyph.svg, scaled to fit the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2" android:scaleY="2" android:translateX="30" android:translateY="30">
        <path
            android:pathData="M3,7V5a2,2 0,0 1,2 -2h2M17,3h2a2,2 0,0 1,2 2v2M21,17v2a2,2 0,0 1,-2 2h-2M7,21H5a2,2 0,0 1,-2 -2v-2M7,12h10"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
