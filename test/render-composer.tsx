import { Composer } from '@/domains/messaging/components/composer';
import { renderScreen } from './render-screen';

export async function renderComposer() {
  const onSend = jest.fn(async () => undefined);
  await renderScreen(() => <Composer canAttach canRecord draftKey="test" placeholder="Message" onSend={onSend} />);
  return onSend;
}
