<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent_text">#7A5F00</color>
</resources>
