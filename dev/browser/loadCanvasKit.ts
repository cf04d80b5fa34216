/** Defined by canvaskit.js. */
declare function CanvasKitInit(): Promise<unknown>;

// Skia's LoadSkiaWeb imports `fs`, which would break this entry's bundle for a phone.
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`script "${script.src}" failed to load; run npm ci`));
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
