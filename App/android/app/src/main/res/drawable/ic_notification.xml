<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:rotation="45"
        android:scaleX="0.26"
        android:scaleY="0.26"
        android:translateX="12.4"
        android:translateY="11.6">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="@string/logo_tag_path" />
        <path
            android:pathData="@string/logo_waves_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6.2" />
    </group>
</vector>
