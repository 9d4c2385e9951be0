const TEXT_FONT = `font-family:Roboto,Tajawal,'Segoe UI',Helvetica,Arial,sans-serif`
const TITLE_FONT = `font-family:Montserrat,Tajawal,'Segoe UI',Helvetica,Arial,sans-serif;font-weight:700`

// Tables and inline styles, with the direction repeated inside the body: mail programs drop the rest.
export const htmlTemplate = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{subject}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background:#0B0B0C !important }
  .card { background:#1C1C1F !important }
  .card, .facts td { color:#FFFFFF !important }
  .secondary, .facts th { color:#B4B4BB !important }
  .facts, .facts th, .facts td { border-color:#2E2E33 !important }
  .code { background:#3D0D1C !important; color:#FF6B8E !important }
}
</style>
</head>
<body class="page" style="margin:0;background:#F4F4F5">
<table class="page" role="presentation" lang="{{language}}" dir="{{direction}}" width="100%" cellpadding="0" cellspacing="0" style="background:#F4F4F5;${TEXT_FONT}">
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word">
  <tr><td align="center" style="padding:28px 20px;background:#0B0B0C;border-bottom:3px solid #FF6B8E;color:#FFFFFF;${TITLE_FONT};font-size:22px;letter-spacing:{{brandSpacing}}">{{brand}}</td></tr>
  <tr><td class="card" align="{{start}}" style="padding:32px 28px 16px;background:#FFFFFF;color:#0B0B0C;font-size:16px;line-height:1.55">
    <h1 style="margin:0 0 12px;${TITLE_FONT};font-size:22px;line-height:1.3">{{heading}}</h1>
    {{#paragraphs}}
    <p style="margin:0 0 16px;white-space:pre-line">{{.}}</p>
    {{/paragraphs}}
    {{#code}}
    <p class="code" dir="ltr" style="margin:24px 0;padding:18px 0;background:#FBE9EE;border-radius:3px;color:#8A1538;${TITLE_FONT};font-size:32px;letter-spacing:8px;text-align:center">{{code}}</p>
    {{/code}}
    {{#facts.length}}
    <table class="facts" width="100%" cellpadding="0" cellspacing="0" style="margin:24px 0;border-top:1px solid #E4E4E7;table-layout:fixed;font-size:15px">
      {{#facts}}
      <tr>
        <th scope="row" width="36%" align="{{start}}" valign="top" style="padding:12px 0;border-bottom:1px solid #E4E4E7;color:#62626A;font-weight:400">{{label}}</th>
        <td align="{{end}}" style="padding:12px 0;border-bottom:1px solid #E4E4E7;color:#0B0B0C;font-weight:700">{{value}}</td>
      </tr>
      {{/facts}}
    </table>
    {{/facts.length}}
    {{#note}}
    <p class="secondary" style="margin:0 0 16px;color:#62626A;font-size:14px">{{note}}</p>
    {{/note}}
  </td></tr>
  <tr><td class="secondary" align="center" style="padding:20px;color:#62626A;font-size:13px">{{footer}}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
`

export const textTemplate = `{{heading}}

{{#paragraphs}}
{{.}}

{{/paragraphs}}
{{#code}}
{{code}}

{{/code}}
{{#facts.length}}
{{#facts}}
{{label}}: {{value}}
{{/facts}}

{{/facts.length}}
{{#note}}
{{note}}

{{/note}}
{{footer}}
`
