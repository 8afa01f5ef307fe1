// Modal as iOS has it (RCTModalHostViewComponentView.mm), where a fault is silent.
const { useLayoutEffect } = require('react');

let presented = 0;

function Presented({ supportedOrientations, children }) {
  useLayoutEffect(() => {
    if (presented > 0)
      throw new Error('A second Modal fails to open, or freezes the first.');
    presented += 1;
    return () => void (presented -= 1);
  }, []);
  if (!supportedOrientations)
    throw new Error('Without supportedOrientations a Modal forces portrait.');
  return children;
}

const Modal = ({ visible = true, ...props }) =>
  visible && <Presented {...props} />;

module.exports = { __esModule: true, default: Modal };
