// Runs in the page before the app: taps what reaches the speaker, and counts React's commits.
export function installProbes() {
  const probes = (window.probes = { heard: [], commits: 0, ticks: 0 });

  const tapSource = `registerProcessor('tap', class extends AudioWorkletProcessor {
    process([[left]]) {
      if (left) this.port.postMessage(left);
      return true;
    }
  })`;
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target) {
    const module = URL.createObjectURL(new Blob([tapSource], { type: 'text/javascript' }));
    this.context.audioWorklet
      .addModule(module)
      .then(() => {
        const tap = new AudioWorkletNode(this.context, 'tap', { numberOfOutputs: 0 });
        tap.port.onmessage = ({ data }) => probes.heard.push(data);
        connect.call(this, tap);
      })
      // The app may have closed the context by now.
      .catch(() => {});
    return connect.call(this, target);
  };

  navigator.vibrate = () => ++probes.ticks > 0;

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => probes.commits++,
  };
}

export async function hearNext(seconds) {
  const { heard } = window.probes;
  heard.length = 0;
  while (heard.length * 128 < seconds * 44100)
    await new Promise((resolve) => setTimeout(resolve, 20));
  return Float32Array.from(heard.flatMap((block) => [...block]));
}
