import { useSyncExternalStore } from 'react';
import { colors } from '../../../src/ui/theme.js';

const PANEL_STYLE = { position: 'fixed', top: '40%', left: 0, display: 'grid', gap: 6 };
const BUTTON_STYLE = {
  padding: '10px 12px',
  border: 0,
  borderRadius: '0 10px 10px 0',
  background: colors.warning,
  font: '600 12px sans-serif',
  cursor: 'pointer',
};

/** The simulator's buttons, shown over the app during guidance. */
export function SimulatorControls({ simulator }) {
  const { hasLine, isPlaying } = useSyncExternalStore(simulator.subscribe, simulator.getState);
  if (!hasLine) return null;

  return (
    <div id="travel-simulator" style={PANEL_STYLE}>
      <button style={BUTTON_STYLE} onClick={isPlaying ? simulator.pause : simulator.play}>
        {isPlaying ? 'Pause' : 'Simulate travel'}
      </button>
      <button style={BUTTON_STYLE} onClick={simulator.leaveLine}>
        Leave the route
      </button>
    </div>
  );
}
