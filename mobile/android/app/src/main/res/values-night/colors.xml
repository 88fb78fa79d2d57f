<resources>
    <color name="page">#000000</color>
    <color name="accent_text">#FFCC00</color>
</resources>
