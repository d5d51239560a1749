export const UPLOAD_REFUSED = 'upload-refused';

// With DOM storage off, Android gives pages a null `localStorage`, which leaves many blank.
const STORAGE_IN_MEMORY = `
  ['localStorage', 'sessionStorage'].forEach(function (name) {
    if (window[name]) return;
    var items = new Map();
    Object.defineProperty(window, name, {value: {
      get length() { return items.size; },
      key: function (index) { return index < items.size ? Array.from(items.keys())[index] : null; },
      getItem: function (key) { return items.has(String(key)) ? items.get(String(key)) : null; },
      setItem: function (key, value) { items.set(String(key), String(value)); },
      removeItem: function (key) { items.delete(String(key)); },
      clear: function () { items.clear(); },
    }});
  });`;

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

/** Runs in each visited page before its own scripts. It is text, since Hermes keeps no function's source. */
export const PAGE_SCRIPT = `(function () {${NO_UPLOADS}${STORAGE_IN_MEMORY}})(); true;`;
