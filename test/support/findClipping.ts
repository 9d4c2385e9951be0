/** Runs in the page. Lists the text and controls that are cut off, and the targets that are too small. */
export function findClipping() {
  const SLACK = 2
  const faults = new Set<string>()
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]')
  const nameOf = (element: Element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`

  /** What scrolls or pans may run past its frame. */
  function isCutOff(element: Element) {
    const box = element.getBoundingClientRect()
    let [sideways, upright] = [true, true]
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      if (frame.dataset.testid === 'pannable') return false
      const { overflowX, overflowY } = getComputedStyle(frame)
      sideways &&= !/auto|scroll/.test(overflowX)
      upright &&= !/auto|scroll/.test(overflowY)
      if (overflowX === 'visible') continue
      const edge = frame.getBoundingClientRect()
      if (sideways && (box.left < edge.left - SLACK || box.right > edge.right + SLACK)) return true
      if (upright && (box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK)) return true
    }
    return false
  }

  for (const text of [...document.querySelectorAll('.app :is(div, h1)[dir=auto]')].filter(
    isShown,
  )) {
    const tooWide =
      text.scrollWidth > text.clientWidth + SLACK &&
      getComputedStyle(text).textOverflow !== 'ellipsis'
    if (tooWide || isCutOff(text)) faults.add(`${nameOf(text)} is cut off`)
  }
  const controls =
    '.app :is([role=button], [role=tab], [role=checkbox], [role=radio], input[dir], textarea)'
  for (const control of [...document.querySelectorAll<HTMLElement>(controls)].filter(isShown)) {
    if (isCutOff(control)) faults.add(`${nameOf(control)} is cut off`)
    const side = Math.min(control.offsetWidth, control.offsetHeight)
    if (side < 44 && !control.closest('[data-testid=pannable]'))
      faults.add(`${nameOf(control)} is only ${side} points across`)
  }
  return [...faults]
}
