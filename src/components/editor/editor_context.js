import {createContext, useContext} from 'react';

/** Provides `{editor, viewport, drag, inputRef, suggestionsRef, openTag, openDay}`. */
export const EditorContext = createContext(null);

export const useEditorContext = () => useContext(EditorContext);
