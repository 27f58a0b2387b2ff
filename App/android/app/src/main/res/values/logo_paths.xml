<resources>
    <string name="logo_tag_path" translatable="false">M-5.66-13.1a8 8 0 0 1 11.32 0L16.66-2.1A8 8 0 0 1 19 3.56V33a8 8 0 0 1-8 8H-11a8 8 0 0 1-8-8V3.56A8 8 0 0 1-16.66-2.1ZM0-3.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 1 0 0-11Z</string>
    <string name="logo_waves_path" translatable="false">M-13.72 -18.73A20.5 20.5 0 0 1 13.72 -18.73M-21.41 -27.28A32 32 0 0 1 21.41 -27.28</string>
</resources>
