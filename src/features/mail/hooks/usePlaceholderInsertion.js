import {useRef, useState} from 'react';

/** Inserts placeholders at the cursor of the field that last had the focus, at first the body. */
export function usePlaceholderInsertion(form) {
  const focusedNameRef = useRef('body');
  const selectionsByNameRef = useRef({});
  // The inputs own their cursor, except for the moment after an insertion.
  const [requestedCursor, setRequestedCursor] = useState(null);

  function insertPlaceholder(placeholder) {
    const name = focusedNameRef.current;
    const text = form.getValues(name);
    const {start, end} = selectionsByNameRef.current[name] ?? {
      start: text.length,
      end: text.length,
    };
    const textUpToCursor = `${text.slice(0, start)}{{${placeholder}}}`;
    const selection = {start: textUpToCursor.length, end: textUpToCursor.length};
    form.setValue(name, textUpToCursor + text.slice(end), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
    form.setFocus(name);
    selectionsByNameRef.current[name] = selection;
    setRequestedCursor({name, selection});
  }

  function getInputProps(name) {
    return {
      selection: requestedCursor?.name === name ? requestedCursor.selection : undefined,
      onFocus() {
        focusedNameRef.current = name;
      },
      onChangeText: () => setRequestedCursor(null),
      onSelectionChange({nativeEvent}) {
        selectionsByNameRef.current[name] = nativeEvent.selection;
        setRequestedCursor(null);
      },
    };
  }

  return {insertPlaceholder, getInputProps};
}
