@import './base.css';
@import './launcher.css';
@import './panel.css';
@import './start-form.css';
@import './messages.css';
@import './message-states.css';
@import './rating.css';
@import './composer.css';
