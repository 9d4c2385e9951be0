import ts from 'typescript'

const drawsText = /Text|^(TSpan|Button|Chip|Badge|Snackbar)$/

const partsOf = (type) => (type.isUnion() ? type.types : [type])
const includes = (type, flags) => partsOf(type).some((part) => part.flags & flags)

/** A browser draws a string or a number in any view, also the 0 of `count && …`. A phone does not. */
export default {
  meta: {
    type: 'problem',
    schema: [],
    messages: { outside: 'This can be a string or a number, which a phone draws only in Text.' },
  },
  create(context) {
    const services = context.sourceCode.parserServices
    const checker = services.program.getTypeChecker()

    function holderOf(node) {
      return node.parent.type === 'JSXFragment' ? holderOf(node.parent) : node.parent.openingElement
    }

    function takesOnlyText(holder) {
      const { attributes } = services.esTreeNodeToTSNodeMap.get(holder)
      const children = checker.getContextualType(attributes)?.getProperty('children')
      return children && !includes(checker.getTypeOfSymbol(children), ts.TypeFlags.Object)
    }

    function check(node) {
      const holder = holderOf(node)
      if (!holder || drawsText.test(context.sourceCode.getText(holder.name))) return
      if (!takesOnlyText(holder)) context.report({ node, messageId: 'outside' })
    }

    return {
      JSXText(node) {
        if (node.value.trim() || !node.value.includes('\n')) check(node)
      },
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'(node) {
        if (node.expression.type === 'JSXEmptyExpression') return
        const type = services.getTypeAtLocation(node.expression)
        // Only ReactNode admits a bigint, and children passed along are their author's to get right.
        if (includes(type, ts.TypeFlags.BigInt)) return
        if (includes(type, ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike)) check(node)
      },
    }
  },
}
