const styles = `
:root { color-scheme: light dark; --ink: #0B0B0C; --surface: #FFFFFF; --raised: #F4F4F5;
  --hairline: #E4E4E7; --quiet: #62626A; --danger: #B3261E }
@media (prefers-color-scheme: dark) {
  :root { --ink: #FFFFFF; --surface: #0B0B0C; --raised: #151517; --hairline: #2E2E33;
    --quiet: #B4B4BB; --danger: #FFB4AB }
}
* { box-sizing: border-box }
body { margin: 0; background: var(--surface); color: var(--ink); overflow-wrap: anywhere;
  font: 1.0625rem/1.6 Roboto, Tajawal, system-ui, sans-serif }
header { background: radial-gradient(90% 140% at 50% 0, #4A0C20, #0B0B0C 75%); color: #FFFFFF;
  border-bottom: 1px solid #2E2E33 }
.column { max-width: 40rem; margin: 0 auto; padding: 20px }
.bar { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between }
.brand, h1, h2 { font-family: Montserrat, Tajawal, system-ui, sans-serif; font-weight: 700 }
.brand { display: flex; align-items: center; gap: 12px; font-size: 1.125rem }
[lang=en] .brand { letter-spacing: .25em }
h1 { margin: 36px 0 12px; font-size: 2rem; line-height: 1.2 }
h2 { margin: 12px 0; font-size: 1.25rem; line-height: 1.3 }
p { margin: 12px 0 20px; white-space: pre-line }
a { display: inline-flex; align-items: center; min-height: 44px; color: inherit }
ul { margin: 0 0 20px; padding: 0; list-style: none; border-top: 1px solid var(--hairline) }
li { padding: 12px 0; border-bottom: 1px solid var(--hairline); font-weight: 500 }
label { display: block; font-size: .875rem; font-weight: 500 }
input, button { width: 100%; min-height: 52px; font: inherit; color: inherit }
input { padding: 0 14px; background: var(--raised); border: 1px solid var(--quiet); border-radius: 3px }
[dir=rtl] input { text-align: right }
input[aria-invalid] { border-color: var(--danger) }
button { margin: 20px 0 8px; background: var(--ink); color: var(--surface); font-weight: 700;
  border: 1px solid var(--ink); border-radius: 3px; cursor: pointer }
button.danger { margin-top: 4px; background: none; color: var(--danger); border-color: var(--danger) }
.problem { margin: 8px 0 0; color: var(--danger); font-weight: 500 }
footer { color: var(--quiet); font-size: .875rem }
footer nav { display: flex; flex-wrap: wrap; gap: 0 24px; border-top: 1px solid var(--hairline) }
footer p { margin: 0 }
`

export const pageTemplate = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>{{title}} · {{studioName}}</title>
<style>${styles}</style>
</head>
<body>
<header><div class="column">
  <div class="bar">
    <span class="brand">
      <svg width="36" height="36" viewBox="0 0 100 100" fill="none" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
        <circle cx="50" cy="50" r="45" stroke="#FFFFFF"/>
        <path d="M18 52h16l9-22 13 42 9-20h17" stroke="#FF6B8E"/>
      </svg>
      {{brand}}
    </span>
    <a href="{{path}}?lang={{other.language}}" lang="{{other.language}}">{{other.name}}</a>
  </div>
  <h1>{{title}}</h1>
</div></header>
<main class="column">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  {{#points.length}}<ul>{{#points}}<li>{{.}}</li>{{/points}}</ul>{{/points.length}}
  {{#paragraphs}}<p dir="auto">{{.}}</p>{{/paragraphs}}
  {{#form}}
  <form method="post" action="{{action}}?lang={{language}}">
    {{#kept}}<input type="hidden" name="{{name}}" value="{{value}}">{{/kept}}
    {{#field}}
    <label for="field">{{label}}</label>
    <input id="field" name="{{name}}" value="{{value}}" inputmode="{{inputMode}}" autocomplete="{{autoComplete}}" autocapitalize="none" spellcheck="false" dir="ltr" required{{#problem}} aria-invalid="true" aria-describedby="problem" autofocus{{/problem}}>
    {{/field}}
    {{#problem}}<p id="problem" class="problem" role="alert">{{problem}}</p>{{/problem}}
    {{#cancelButton}}<button name="cancel">{{cancelButton}}</button>{{/cancelButton}}
    <button{{#danger}} class="danger"{{/danger}}>{{button}}</button>
  </form>
  {{/form}}
  {{#wayBack}}<a href="{{path}}?lang={{language}}">{{wayBack}}</a>{{/wayBack}}
</main>
<footer class="column">
  <nav>{{#links}}<a href="{{path}}?lang={{language}}">{{title}}</a>{{/links}}</nav>
  {{#contact}}<p>{{.}}</p>{{/contact}}
</footer>
</body>
</html>
`
