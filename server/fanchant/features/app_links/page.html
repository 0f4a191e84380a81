<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta property="og:site_name" content="Fanchant" />
    <meta property="og:title" content="$title" />
    <meta property="og:description" content="News, photos, videos and fans of your artists." />
    <title>$title</title>
    <style>
      :root {
        --background: #faf8f5;
        --text: #3d2817;
        --text-muted: #6b5d4f;
        --primary: #3d2817;
        --on-primary: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #1c1917;
          --text: #e7e5e4;
          --text-muted: #a8a29e;
          --primary: #ea9a65;
          --on-primary: #1c1917;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font: 16px/1.5 Roboto, system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 340px;
        padding: 24px;
      }
      header,
      h1 {
        font: bold 24px/1.25 'Playfair Display', Georgia, serif;
      }
      h1 {
        margin: 40px 0 12px;
        font-size: 32px;
      }
      svg {
        vertical-align: top;
      }
      p {
        margin: 0 0 32px;
        color: var(--text-muted);
      }
      a {
        display: block;
        padding: 14px 20px;
        border-radius: 16px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: bold;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        Fanchant<svg width="14" height="14" viewBox="0 0 24 24" aria-hidden="true">
          <path d="M12 0Q14 10 24 12Q14 14 12 24Q10 14 0 12Q10 10 12 0Z" fill="#e8843f" />
        </svg>
      </header>
      <h1>$title</h1>
      <p>$message</p>
      <a href="$app_url">Open in Fanchant</a>
    </main>
  </body>
</html>
