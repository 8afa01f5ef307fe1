import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';

/** The save button, under the reason why it last refused. */
export function SaveFooter({
  problem,
  ...button
}: ButtonProps & { problem?: string }) {
  return (
    <>
      {!!problem && (
        <AppText
          role="alert"
          variant="label"
          colour="bad"
          className="text-center"
        >
          {problem}
        </AppText>
      )}
      <Button {...button} />
    </>
  );
}
