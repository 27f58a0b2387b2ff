<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="M118,96h52a22,22 0 0 1 22,22v52a22,22 0 0 1 -22,22h-52a22,22 0 0 1 -22,-22v-52a22,22 0 0 1 22,-22z" />
    <group
        android:rotation="45"
        android:scaleX="0.85"
        android:scaleY="0.85"
        android:translateX="145.2"
        android:translateY="142.8">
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
