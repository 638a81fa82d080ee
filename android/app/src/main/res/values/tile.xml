<resources>
    <string name="tile_name">Keep awake</string>
    <string name="tile_off">Off</string>
    <string name="tile_reading">Reading</string>
    <string name="tile_viewing">Viewing</string>
    <string name="tile_presentation">Presentation</string>
</resources>
