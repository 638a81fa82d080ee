<resources>
    <color name="slate">#3b3e44</color>
    <color name="light_blue">#8ec5ff</color>
</resources>
