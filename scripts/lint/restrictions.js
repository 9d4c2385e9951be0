// The preview runs in a browser, which accepts much that a phone does not.

const oneOf = (words) => `/^(${words.trim().split(/\s+/).join('|')})$/`
const member = (object, properties) =>
  `MemberExpression[object.name=${oneOf(object)}][property.name=${oneOf(properties)}]`
const method = (names) => `CallExpression > MemberExpression.callee[property.name=${oneOf(names)}]`
const key = (names) => `ObjectExpression > Property[key.name=${oneOf(names)}]`
const prop = (names) => `JSXAttribute[name.name=${oneOf(names)}]`
const ban = (message, ...selectors) => selectors.map((selector) => ({ selector, message }))

export const shipped = {
  syntax: ban(
    'Shipped code never asks where it runs. Let an entry point hand the difference in.',
    `Identifier[name=${oneOf('__DEV__ NODE_ENV VITEST')}]`,
    'MemberExpression[object.type="MetaProperty"][property.name="env"]',
  ),
}

export const hermes = {
  imports: ['date-fns', 'date-fns/locale', 'lucide-react-native', 'react-native-calendars'].map(
    (name) => ({
      name,
      allowTypeImports: true,
      message: 'Metro would bundle all of it. Import the one function, icon or component by path.',
    }),
  ),
  globals: `window document navigator location history localStorage sessionStorage indexedDB alert
    confirm prompt matchMedia getComputedStyle ResizeObserver IntersectionObserver DOMParser
    EventSource BroadcastChannel ReadableStream TextDecoder structuredClone Iterator Temporal Buffer`
    .split(/\s+/)
    .map((name) => ({ name, message: 'A phone does not have it.' })),
  syntax: [
    ...ban(
      'A phone does not have it.',
      member('Intl', 'RelativeTimeFormat ListFormat DisplayNames DurationFormat Segmenter Locale'),
      member('Object Map', 'groupBy'),
      member('Array', 'fromAsync'),
      member('Promise', 'try withResolvers'),
      member('AbortSignal', 'timeout any'),
      member('crypto', 'randomUUID subtle'),
      member('URL', 'canParse parse'),
      method('throwIfAborted isSubsetOf isSupersetOf isDisjointFrom symmetricDifference'),
    ),
    ...ban('Hermes lacks toSorted. Sort a copy: [...list].sort().', method('toSorted')),
    ...ban(
      "These follow the phone's zone or are faulty on Hermes. Use the studio's time, from core.",
      method('formatToParts toLocaleDateString toLocaleTimeString'),
      key('timeZone numberingSystem'),
    ),
  ],
}

const words = '[value=/[A-Za-z\\u0621-\\u064A]{2}/]'
const spokenProp = prop(`label title subtitle placeholder message hint description
  accessibilityLabel accessibilityHint aria-label`)
const styleScope = `:matches(CallExpression[callee.name="makeStyles"],
  CallExpression[callee.object.name="StyleSheet"], ${prop('style .+Style')})`.replace(/\s+/g, ' ')
const selectElement = (names) => `JSXOpeningElement[name.name=${oneOf(names)}]`
const containerRole = `${prop('role')}[value.value=${oneOf('dialog group list radiogroup region tablist')}]`
const unfocusableView = `${selectElement('View Column Inline')}:not(:has(${prop('accessible')}, ${containerRole}))`

export const screens = {
  imports: [
    { name: 'react-dom', message: 'Only the preview has it.' },
    { name: 'react-native-web', message: 'Only the preview has it.' },
    {
      name: 'react-native',
      importNames: ['Alert', 'ActionSheetIOS', 'ToastAndroid'],
      message: "Use the app's own sheet or toast, which work everywhere.",
    },
  ],
  syntax: [
    ...ban(
      'Only a browser understands this.',
      'JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]',
      prop(`className dataSet dir lang href onClick onMouse.+ onKeyDown onKeyUp onWheel
        aria-(controls|current|describedby|haspopup|invalid|level|pressed|required)`),
      key(`whiteSpace wordBreak wordWrap overflowWrap textOverflow overflowX overflowY
        gridTemplate.* transition(Property|Duration|Delay) animation(Name|Keyframes)
        backdropFilter backgroundImage touchAction scrollbarWidth`),
      `${key('position')}[value.value=${oneOf('fixed sticky')}]`,
      `${key('display')}[value.value=${oneOf('block grid inline-block inline-flex')}]`,
      'Property > Literal.value[value=/^(-?[\\d.]+(px|r?em|d?vh|vw)$|calc\\()/]',
    ),
    ...ban(
      'Use start and end, so that Arabic mirrors.',
      key('(margin|padding|border|borderTop|borderBottom)(Left|Right).*'),
      `${styleScope} ${key('left right')}`,
      `:has(> Property[key.name="position"][value.value="absolute"]) > Property[key.name=${oneOf('left right')}]`,
    ),
    ...ban('iOS has no live regions. Call useChangeAnnouncement instead.', prop('aria-live')),
    ...ban(
      'VoiceOver ignores the label of a View that lacks the `accessible` prop.',
      `${unfocusableView} > ${prop('aria-label accessibilityLabel')}`,
    ),
    ...ban(
      'React Native ignores aria-label on this component. Use accessibilityLabel.',
      `${selectElement('ActivityIndicator FlatList ScrollView Svg Switch')} > ${prop('aria-label')}`,
    ),
    ...ban(
      'Words that she reads or hears come from the locales.',
      `JSXText${words}`,
      `JSXElement > JSXExpressionContainer > Literal${words}`,
      `JSXElement > JSXExpressionContainer > ConditionalExpression > Literal${words}`,
      `${spokenProp} > Literal${words}`,
    ),
  ],
}

/** ESLint replaces a rule's options instead of merging them, so the sets are joined here. */
export function toRules(...sets) {
  const all = (kind) => sets.flatMap((set) => set[kind] ?? [])
  return {
    'no-restricted-globals': ['error', ...all('globals')],
    'no-restricted-imports': ['error', { paths: all('imports') }],
    'no-restricted-syntax': ['error', ...all('syntax')],
  }
}
