// Skia's browser renderer never deletes the CanvasKit objects that it creates. On a phone they are
// reference counted, so only the preview needs this.
import '@shopify/react-native-skia';
import type { ISkiaViewApi, SkPicture } from '@shopify/react-native-skia';
import type { CanvasKit as CanvasKitApi, GrDirectContext, Surface } from 'canvaskit-wasm';

/** Defined by `loadCanvasKit`. */
declare const CanvasKit: CanvasKitApi;
/** Defined by importing Skia. */
declare const SkiaViewApi: ISkiaViewApi & { views: Record<number, SkiaViewHandle | undefined> };

interface SkiaViewHandle {
  /** Calls `callback` at once, and only while the view is mounted. */
  measure(callback: () => void): void;
}

interface CanvasKitObject {
  delete(): void;
  isDeleted(): boolean;
}

type CanvasKitClasses = Record<
  string,
  { prototype: Record<string, (...args: unknown[]) => CanvasKitObject> }
>;

interface ViewContext {
  handle: number;
  grContext: GrDirectContext;
  deleteSurface?: () => void;
}

/** The methods whose results a redraw leaks. They retain the image that was drawn. */
const LEAKING_METHODS = [
  ['Paint', 'copy'],
  ['Image', 'makeShaderCubic'],
  ['Image', 'makeShaderOptions'],
  ['RuntimeEffect', 'makeShaderWithChildren'],
];

function observeMethod(
  className: string,
  methodName: string,
  onResult: (result: CanvasKitObject) => void,
): void {
  const { prototype } = (CanvasKit as unknown as CanvasKitClasses)[className];
  const method = prototype[methodName];
  prototype[methodName] = function (...args) {
    const result = method.apply(this, args);
    onResult(result);
    return result;
  };
}

/** Returns a function that deletes the objects that were leaked since the latest recording began. */
function trackRecordingObjects(): () => void {
  let objects: CanvasKitObject[] = [];
  observeMethod('PictureRecorder', 'beginRecording', () => (objects = []));
  for (const [className, methodName] of LEAKING_METHODS) {
    observeMethod(className, methodName, (object) => objects.push(object));
  }
  return () => {
    for (const object of objects.splice(0)) if (!object.isDeleted()) object.delete();
  };
}

function isViewUnmounted(viewId: number): boolean {
  const view = SkiaViewApi.views[viewId];
  let isMounted = false;
  view?.measure(() => (isMounted = true));
  return view !== undefined && !isMounted;
}

/** Keeps one picture per view. Returns a function that releases the pictures of unmounted views. */
function installPictureDisposal(): () => void {
  const deleteRecordingObjects = trackRecordingObjects();
  const pictures = new Map<number, SkPicture>();
  const setJsiProperty = SkiaViewApi.setJsiProperty.bind(SkiaViewApi);

  SkiaViewApi.setJsiProperty = (viewId, name, value) => {
    setJsiProperty(viewId, name, value);
    if (name !== 'picture') return;
    deleteRecordingObjects();
    pictures.get(viewId)?.dispose();
    pictures.set(viewId, value as SkPicture);
  };

  return () => {
    for (const [viewId, picture] of pictures) {
      if (!isViewUnmounted(viewId)) continue;
      picture.dispose();
      pictures.delete(viewId);
      delete SkiaViewApi.views[viewId];
    }
  };
}

function createViewContext(canvas: HTMLCanvasElement): ViewContext {
  const handle = CanvasKit.GetWebGLContext(canvas);
  const grContext = CanvasKit.MakeWebGLContext(handle);
  if (!grContext) throw new Error(`CanvasKit.MakeWebGLContext failed for handle ${handle}`);
  // The renderer ignores the colorSpace prop and tags its sRGB pixels as Display P3, which oversaturates them.
  Object.defineProperty(canvas.getContext('webgl2'), 'drawingBufferColorSpace', { set() {} });
  return { handle, grContext };
}

/** Keeps one GPU context per view. The renderer would create one on every layout and delete none. */
function installContextDisposal(onViewUnmount: () => void): void {
  const contexts = new WeakMap<HTMLCanvasElement, ViewContext>();

  function createViewSurface(canvas: HTMLCanvasElement): Surface | null {
    const context = contexts.get(canvas) ?? createViewContext(canvas);
    contexts.set(canvas, context);
    context.deleteSurface?.();

    // A covered screen has no size, and a surface needs at least one pixel.
    const [width, height] = [Math.max(canvas.width, 1), Math.max(canvas.height, 1)];
    const surface = CanvasKit.MakeOnScreenGLSurface(
      context.grContext,
      width,
      height,
      CanvasKit.ColorSpace.SRGB,
    );
    context.deleteSurface = surface?.delete.bind(surface);
    if (!surface) return null;

    // The renderer deletes a surface only when its view unmounts.
    surface.delete = () => {
      onViewUnmount();
      context.grContext.releaseResourcesAndAbandonContext();
      context.deleteSurface?.();
      context.grContext.delete();
      CanvasKit.deleteContext(context.handle);
      contexts.delete(canvas);
    };
    return surface;
  }

  CanvasKit.MakeWebGLCanvasSurface = createViewSurface;
}

export function installSkiaDisposal(): void {
  installContextDisposal(installPictureDisposal());
}
