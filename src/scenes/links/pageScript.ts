export const UPLOAD_REFUSED = 'upload-refused';

// An upload field offers the camera, and iOS ends an app that has not asked for it.
const NO_UPLOADS = `
  function refuseUpload(event) {
    if (event.target.type !== 'file') return;
    event.preventDefault();
    if (window.ReactNativeWebView) ReactNativeWebView.postMessage('${UPLOAD_REFUSED}');
  }
  addEventListener('click', refuseUpload, true);
  // A field that is clicked by script need not be in the document.
  HTMLInputElement.prototype.click = function () {
    if (!this.isConnected) this.addEventListener('click', refuseUpload);
    HTMLElement.prototype.click.call(this);
  };`;

/** Runs as each visited page starts to load. It is text, since Hermes keeps no function's source. */
export const PAGE_SCRIPT = `(function () {${NO_UPLOADS}})(); true;`;
