/**
 * Prints HTML from a hidden frame. The browser's dialog offers to save it as a PDF.
 * The website uses this too, so it imports nothing.
 */
export async function printInBrowser(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    ariaHidden: 'true',
    tabIndex: -1,
  });
  // Some browsers print an empty page from a frame with `display: none`.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
