import { useState } from 'react';

/** `ask(question, onConfirm)` sets the `question` for a ConfirmDialog. With none, it acts at once. */
export default function useQuestion() {
  const [asked, setAsked] = useState(null);
  return {
    ask: (question, onConfirm) => (question ? setAsked({ ...question, onConfirm }) : onConfirm()),
    question: asked && { ...asked, onClosed: () => setAsked(null) },
  };
}
