import { colors } from '../../theme';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface ApprovalButtonsProps {
  isDisabled: boolean;
  onDeny(): void;
  /** Undefined if the agent offers no one-time approval. */
  onApprove?(): void;
}

export function ApprovalButtons({ isDisabled, onDeny, onApprove }: ApprovalButtonsProps) {
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="x"
        iconColor={colors.redText}
        label="Deny"
        isDisabled={isDisabled}
        onPress={onDeny}
      />
      {onApprove && (
        <Button
          variant="success"
          icon="check"
          label="Approve"
          isDisabled={isDisabled}
          onPress={onApprove}
        />
      )}
    </ButtonRow>
  );
}
