const { useImperativeHandle, useState } = require('react');
const { ScrollView, TextInput, View } = require('react-native');

// The library's own mock always shows its content. This one shows it only while presented.
function BottomSheetModal({ ref, children, handleComponent: Handle, footerComponent: Footer, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    },
  }));

  if (!isPresented) return null;
  return (
    <View testID="bottom-sheet">
      {Handle && <Handle />}
      {children}
      {Footer && <Footer />}
    </View>
  );
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetFooter: ({ children }) => children,
  BottomSheetScrollView: ScrollView,
  BottomSheetTextInput: TextInput,
};
