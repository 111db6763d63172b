<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/logo_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- The mark has one color and transparent cut-outs, so the themed icon uses the same image. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
