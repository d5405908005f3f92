/** Runs in the page. Enlarges text as a phone's text size setting does, which the preview lacks. */
export function scaleText(fontScale: number) {
  const elements = document.querySelectorAll<HTMLElement>(
    ':is([dir], [dir] span):not([data-scaled])',
  );
  const measurements = [...elements].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });

  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (fontFamily !== 'Inter') continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
}
