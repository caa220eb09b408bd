/** The public page that app stores ask for. It needs no app and no script. */
export const DELETION_PAGE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Delete your Barbershop account</title>
<style>
html { background: Canvas; }
body { font: 17px/1.5 system-ui, sans-serif; max-width: 36rem; margin: 0 auto; padding: 1.5rem; }
h1 { line-height: 1.2; }
li { margin-block: 0.5rem; }
</style>
</head>
<body>
<main>
<h1>Delete your Barbershop account</h1>
<p>You can do this in any browser, without the phone app.</p>
<ol>
<li><a href="/app">Open Barbershop</a> and sign in. The same screen resets a forgotten password.</li>
<li>Open <b>More</b>, then <b>Delete my data</b>.</li>
<li>An owner types the shop's name, and turns on <b>Delete my sign-in too</b> to delete the account along with the shop. Without a shop, choose <b>Delete my account</b> on the first screen.</li>
</ol>
<h2>What is deleted</h2>
<ul>
<li><b>A barber:</b> your e-mail, password, name and membership, at once. The shop keeps its appointments and payments, under “Former barber”.</li>
<li><b>An owner:</b> the shop closes at once. Its clients, appointments, payments and team are erased within a day.</li>
<li><b>Backups</b> are kept for 14 days, so every copy is gone within 30.</li>
</ul>
<h2>If you are a shop's client</h2>
<p>Ask the shop to delete you. Your name, phone number, birthday and notes are erased 30 days later.</p>
</main>
</body>
</html>
`;
