import { useState } from 'react';
import { Icon } from '../../components/ui/Icon.jsx';
import { colors, fonts, radius } from '../../constants/theme.js';
import { Faults } from './Faults.jsx';
import { Lifter } from './Lifter.jsx';
import { Logins } from './Logins.jsx';
import { Pages } from './Pages.jsx';
import { Phone } from './Phone.jsx';
import { TabletFrame } from './TabletFrame.jsx';
import './layout.css';
import './controls.css';
import './machine.css';

// The drawer exists only in a browser, so it is plain HTML, with the app's theme as CSS variables.
const variables = (group, values, unit = '') =>
  Object.entries(values).map(([name, value]) => [`--${group}-${name}`, `${value}${unit}`]);

const THEME = Object.fromEntries([
  ...variables('color', colors),
  ...variables('font', fonts),
  ...variables('radius', radius, 'px'),
]);

/** Lays the app, given as children, beside the simulator's drawer. */
export function Drawer({ demo, simulator, services, children }) {
  const [isOpen, setOpen] = useState(true);

  return (
    <div className="demo" style={THEME}>
      <div className="demo-tablet">
        <TabletFrame>{children}</TabletFrame>
      </div>
      <aside className="drawer" aria-label="Simulator" data-open={isOpen}>
        <button className="drawer-toggle" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
          <span>Simulator</span>
          <span className="drawer-chevron">
            <Icon name="chevron-forward" size={20} color={colors.onDark} />
          </span>
        </button>
        <div className="drawer-body" hidden={!isOpen}>
          <Lifter simulator={simulator} visit={services.visit} training={services.training} />
          <Pages
            first={demo.unboxed ? 'Logins' : 'Phone'}
            pages={{
              Phone: <Phone people={demo.people} login={services.login} />,
              Faults: <Faults simulator={simulator} />,
              Logins: <Logins demo={demo} />,
            }}
          />
        </div>
      </aside>
    </div>
  );
}
