<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:rotation="45"
        android:scaleX="0.62"
        android:scaleY="0.62"
        android:translateX="54.9"
        android:translateY="53.1">
        <path
            android:fillColor="@color/logo_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/logo_tag_path" />
        <path
            android:pathData="@string/logo_waves_path"
            android:strokeColor="@color/logo_foreground"
            android:strokeLineCap="round"
            android:strokeWidth="6.2" />
    </group>
</vector>
