import {createPortal} from 'react-dom';

export function PreviewDateTimePicker({isVisible, mode, value, minimumDate, onConfirm, onCancel}) {
  if (!isVisible) {
    return null;
  }
  return createPortal(
    <dialog ref={dialog => dialog?.showModal()} onCancel={onCancel}>
      <form action={formData => onConfirm(formData.get('value'))} style={{display: 'flex', gap: 8}}>
        <input
          aria-label="Picker value"
          name="value"
          type={mode}
          min={minimumDate}
          defaultValue={value}
          required
        />
        <button>OK</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
