@import './base.css';
@import './launcher.css';
@import './panel.css';
@import './start-form.css';
@import './messages.css';
@import './composer.css';
