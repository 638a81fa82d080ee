const list = (tag, items) => `<${tag}>${items.map(item => `<li>${item}</li>`).join('')}</${tag}>`;

export const RECIPE = `<title>Overnight rye loaf</title>
<style>
    body { margin: 0; font: 17px/1.55 Georgia, serif; color: #2d2419; background: #fffaf1 }
    header { height: 150px; background: radial-gradient(ellipse 120px 70px at 50% 100%, #8a5326 98%, #ecd2a6) }
    article { padding: 4px 20px 40px }
    h1 { font-size: 28px; line-height: 1.2 }
    h2 { font-size: 20px; margin-bottom: 0 }
</style>
<header></header>
<article>
    <h1>Overnight rye loaf</h1>
    <p>A dense, dark loaf that needs no kneading. Stir it together before bed, let it rise slowly on the counter, and bake it while the kitchen is still quiet.</p>
    <h2>Ingredients</h2>
    ${list('ul', ['400 g wholegrain rye flour', '100 g strong white flour', '420 ml cool water', '2 tsp salt', '½ tsp dried yeast'])}
    <h2>Method</h2>
    ${list('ol', [
        'Stir everything into a thick, sticky paste, and press it into an oiled tin with wet hands.',
        'Cover it and leave it for twelve hours, until small holes show in the top.',
        'Bake at 220 °C for fifty minutes. Let it cool completely before you cut it.',
    ])}
</article>`;
