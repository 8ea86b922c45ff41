const AttachmentsField = () => null;

export default AttachmentsField;
