<!doctype html>
<meta charset="utf-8" />
<title>Keep Awake Browser</title>
<link rel="stylesheet" href="/style.css" />
<main id="phone">
    <div id="root"></div>
    <div id="veil"></div>
</main>
<form id="panel" hidden>
    <h1>Device</h1>
    <label>Battery <input name="level" type="range" value="80" /></label>
    <label><input name="charging" type="checkbox" /> Charger</label>
    <label>
        Heat
        <select name="thermal">
            <option>none</option>
            <option>moderate</option>
            <option>severe</option>
        </select>
    </label>
    <label>Light <input name="lux" type="range" max="500" value="400" /></label>
    <label><input name="background" type="checkbox" /> In the background</label>
    <button name="tile" type="button">Tap the tile</button>
    <button name="skip" type="button" value="1">Skip 1 minute</button>
    <button name="skip" type="button" value="14">Skip 14 minutes</button>
    <button name="back" type="button">Back (Esc)</button>
    <output name="status"></output>
</form>
<script src="/app.js"></script>
