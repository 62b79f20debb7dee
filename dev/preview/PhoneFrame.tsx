import type { ReactElement } from 'react';

/** Shows the preview in an iframe, so that the app's window has a phone's size on a wide screen. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: '#D5DDDC' }}>
      <iframe
        title="Graftline"
        src={location.href}
        style={{
          width: 390,
          height: 'min(844px, 96vh)',
          border: 0,
          borderRadius: 24,
          boxShadow: '0 16px 48px rgba(16, 40, 42, 0.25)',
        }}
      />
    </div>
  );
}
