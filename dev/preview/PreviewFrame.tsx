import { useState, type ReactNode } from 'react';

import { interruption, mishaps } from '../devices/mishaps';
import './preview.css';
import { TiltPad } from './TiltPad';

const SWITCHES: [keyof typeof mishaps, string][] = [
  ['noSensor', 'Take the sensor away'],
  ['diskFull', 'Fill the disk'],
  ['writesFail', 'Fail writes'],
];

/** In a wide window the app stands at phone size beside the panel; otherwise the panel folds away. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState(false);
  return (
    <div className="preview">
      <div className="phone">{children}</div>
      <aside aria-label="Preview tools" className={open ? 'tools open' : 'tools'}>
        <button className="handle" aria-expanded={open} onClick={() => setOpen(!open)}>
          Tilt
        </button>
        <div className="panel">
          <TiltPad />
          {SWITCHES.map(([mishap, label]) => (
            <label key={mishap}>
              <input
                type="checkbox"
                onChange={({ target }) => Object.assign(mishaps, { [mishap]: target.checked })}
              />
              {label}
            </label>
          ))}
          <button onClick={interruption.fire}>Interrupt audio</button>
        </div>
      </aside>
    </div>
  );
}
