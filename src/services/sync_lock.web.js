/** Competes for the Web Lock `name`. A tab that loses it to `steal` waits for it again. */
export function requestLock(name, onChange) {
  let isHeld = false;
  let request = null;

  function setHeld(value) {
    if (value !== isHeld) {
      isHeld = value;
      onChange(value);
    }
  }

  /** Replaces `request`. Its `result` resolves when it is granted or cancelled. */
  function startRequest({steal}) {
    request?.controller.abort();
    const controller = new AbortController();
    const {signal} = controller;
    const cancellation = new Promise(resolve => (signal.onabort = resolve));
    const grant = new Promise(resolve => {
      navigator.locks
        .request(name, steal ? {steal} : {signal}, () => {
          if (!signal.aborted) {
            setHeld(true);
            resolve();
          }
          return cancellation;
        })
        .catch(error => {
          if (!signal.aborted && error.name === 'AbortError') {
            setHeld(false);
            startRequest({steal: false});
          }
        });
    });
    request = {controller, steal, result: Promise.race([grant, cancellation])};
  }

  startRequest({steal: !document.hidden});
  return {
    steal() {
      if (!isHeld && !request.steal && !request.controller.signal.aborted) {
        startRequest({steal: true});
      }
      return request.result;
    },
    release() {
      request.controller.abort();
      setHeld(false);
    },
  };
}
