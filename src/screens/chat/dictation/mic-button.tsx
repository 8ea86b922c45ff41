interface Props {
  /** Gives the transcript when dictation stops. */
  onText(text: string): void;
  /** Asks for the keyboard, whose own microphone is the way round a refusal. */
  onUseKeyboard(): void;
}

const MicButton = (_props: Props) => null;

export default MicButton;
