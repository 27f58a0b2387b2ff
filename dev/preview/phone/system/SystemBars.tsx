import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

const STATUS_ICON_NAMES = ['signal', 'wifi', 'battery-80'] as const;

export function SystemBars() {
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        {STATUS_ICON_NAMES.map((name) => (
          <MaterialDesignIcons key={name} name={name} size={17} color="currentColor" />
        ))}
      </div>
      <div className="home-indicator" />
    </div>
  );
}
